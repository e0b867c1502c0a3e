import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { BrowserRoot } from './app/BrowserRoot';
import { createPhoneRoot } from './app/createPhoneRoot';

registerRootComponent(Platform.OS === 'web' ? BrowserRoot : createPhoneRoot());
