import { parseLocalDate } from '../domain/dates';
import { useToday } from '../stores/dateStore';

export function useCurrentYear(): number {
  return parseLocalDate(useToday()).getFullYear();
}
