import { useEffect, useState } from 'react';

type Listener = (event: object) => void;

/** expo-video's player as far as the app uses it. */
export class TestPlayer {
  static readonly open = new Set<TestPlayer>();
  private readonly listeners = new Map<string, Listener>();
  playing = false;

  constructor(readonly source: { uri: string }) {}

  play() {
    this.playing = true;
  }

  addListener(name: string, listener: Listener) {
    this.listeners.set(name, listener);
    return { remove: () => this.listeners.delete(name) };
  }

  emit(name: string, event: object) {
    this.listeners.get(name)?.(event);
  }
}

function mockUseVideoPlayer(source: { uri: string }, setUp: (player: TestPlayer) => void) {
  const [player] = useState(() => {
    const created = new TestPlayer(source);
    setUp(created);
    return created;
  });
  useEffect(() => {
    TestPlayer.open.add(player);
    return () => void TestPlayer.open.delete(player);
  }, [player]);
  return player;
}

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: mockUseVideoPlayer }));
