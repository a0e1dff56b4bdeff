import { registerRootComponent } from 'expo';
import { phoneApp } from '../../src/platform/phone/phone-app';
import { localServices } from '../stand-ins/local-services';

registerRootComponent(phoneApp(localServices).Root);
