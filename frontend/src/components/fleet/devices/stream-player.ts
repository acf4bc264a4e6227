export interface StreamPlayerProps {
  /** An HLS playlist. It plays, muted, for as long as the player is mounted. */
  url: string;
  label: string;
  /** Called as the picture plays, with the player's own time. */
  onTime(seconds: number): void;
  onError(): void;
}
