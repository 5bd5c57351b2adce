export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  /** IANA zone in which `value` is displayed and edited. */
  timeZone: string;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}
