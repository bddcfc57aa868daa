import { registerRootComponent } from 'expo';
import { App } from 'expo-router/build/qualified-entry';
import { launch } from '@/state';

// Both wait for the bundle's top level to end. React Native for Web throws and catches an error as it loads, and Chrome would
// parse the whole bundle a second time for that stack trace.
queueMicrotask(() => launch());
// The router's own entry draws in slices, and starts over when the day's games arrive in between.
setTimeout(() => registerRootComponent(App));
