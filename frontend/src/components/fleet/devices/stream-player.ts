export interface StreamPlayerProps {
  /** An HLS playlist. It plays, muted, for as long as the player is mounted. */
  url: string;
  label: string;
  /** Called as the picture plays, with a time that moves on as it does. */
  onTime(seconds: number): void;
  onError(): void;
}
