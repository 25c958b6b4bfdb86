import { configure } from '@testing-library/react-native';

// Screen tests make real HTTP requests, which can outlast the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
