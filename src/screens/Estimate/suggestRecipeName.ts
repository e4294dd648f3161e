import { getText } from '../../localization/text';

const MAX_SUGGESTED_LENGTH = 60;

/** The start of `description`, cut between words. A photo has no description. */
export function suggestRecipeName(description: string | null): string {
  if (description === null) return getText('estimate.photoRecipeName');
  const singleLine = description.replace(/\s+/g, ' ');
  const characters = [...singleLine];
  const name =
    characters.length <= MAX_SUGGESTED_LENGTH
      ? singleLine
      : characters
          .slice(0, MAX_SUGGESTED_LENGTH + 1)
          .join('')
          .replace(/,? \S*$/, '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
