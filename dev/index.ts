import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { BrowserRoot } from './app/BrowserRoot';
import { PhoneRoot } from './app/PhoneRoot';

registerRootComponent(Platform.OS === 'web' ? BrowserRoot : PhoneRoot);
