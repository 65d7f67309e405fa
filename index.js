// Hermes has neither `crypto.getRandomValues` nor `Intl.PluralRules`, so these come first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { phonePlatform } from './src/native/platform';

AppRegistry.registerComponent(name, () => () => <App platform={phonePlatform} />);
