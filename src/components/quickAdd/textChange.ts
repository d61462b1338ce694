type TextChange = 'edit' | 'submit' | 'paste_lines';

export function hasMultipleLines(text: string) {
  return /[\r\n]/.test(text.trim());
}

/**
 * Quick add's input is multiline, because a single-line input replaces pasted
 * line breaks with spaces. Some keyboards then insert a line break for Enter
 * instead of submitting.
 */
export function classifyTextChange(text: string, nextText: string): TextChange {
  if (nextText !== text && nextText.replace('\n', '') === text) {
    return 'submit';
  }
  return hasMultipleLines(nextText) ? 'paste_lines' : 'edit';
}
