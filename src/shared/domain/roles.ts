import type { User } from '../api';

/** Managers and admins see every department, edit products and orders, and run reports. */
export function isManagerOrAdmin(user: User): boolean {
  return user.role === 'manager' || user.role === 'admin';
}

export function isAdmin(user: User): boolean {
  return user.role === 'admin';
}
