/** A localised message about a problem, and what the member can do about it. */
export interface Notice {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}
