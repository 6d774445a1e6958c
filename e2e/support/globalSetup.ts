import { startServers } from './servers';

export default function setUpServers() {
  return startServers({ isSeeded: false });
}
