export { createProblem, installFakeApi } from './fakeApi';
export {
  createFakeCamera,
  createFakeDevice,
  createFakeFile,
  createFakeLocation,
  createFakePermission,
} from './fakeDevice';
export { renderComponent, renderInProviders, renderScreen, setOnline, TEST_USER } from './render';
