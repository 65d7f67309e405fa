import { BackHandler, DeviceEventEmitter } from 'react-native';
import { onBackButton } from '../../../src/native/backButton';

const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');

test('the latest handler takes the back button, until it gives it up', () => {
  const heard: string[] = [];
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => heard.push('Android'));
  const closeForm = onBackButton(() => heard.push('form'));
  const closePin = onBackButton(() => heard.push('PIN'));

  pressBack();
  closePin();
  pressBack();
  closeForm();
  pressBack();

  expect(heard).toEqual(['PIN', 'form', 'Android']);
});
