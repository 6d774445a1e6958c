import { EventEmitter } from 'node:events';

const events = new EventEmitter();

/** The part of expo-video's player that Watch uses. `emit` stands in for playback. */
export const fakePlayer = {
  status: 'readyToPlay',
  playing: true,
  currentTime: 0,
  duration: 12,
  play: jest.fn(),
  pause: jest.fn(),
  seekBy: jest.fn(),
  emit: (name: string, payload: object) => events.emit(name, payload),
  addListener(name: string, listener: () => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};

export const useVideoPlayer = () => fakePlayer;
export const VideoView = () => null;
