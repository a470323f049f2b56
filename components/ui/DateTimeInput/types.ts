export interface PickerProps {
  label: string;
  date: Date | undefined;
  disabled: boolean;
  onPick(date: Date | undefined): void;
  /** Only where the date can be typed, and so left half-typed. */
  onIncomplete(incomplete: boolean): void;
}
