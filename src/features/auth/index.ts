export { default as BrandLayout } from './components/BrandLayout';
export { default as SignInScreen } from './screens/SignInScreen';
export { useSignOut } from './viewmodels/useSignOut';
export { parseEmail } from './services/signInInput';
