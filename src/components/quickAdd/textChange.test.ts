import {classifyTextChange} from './textChange';

test.each([
  ['Sam Le', 'Sam Lee', 'edit'],
  ['', 'Sam Lee\n', 'edit'],
  ['Sam Lee', 'Sam Lee\n', 'submit'],
  ['Sam Lee', 'Sam\n Lee', 'submit'],
  ['Sam Lee\n', 'Sam Lee\n\n', 'submit'],
  ['', 'Sam Lee\nKai Berg', 'paste_lines'],
  ['', 'Sam Lee\r\nKai Berg\r\n', 'paste_lines'],
])('a change from %j to %j is classified as %s', (text, nextText, expected) => {
  expect(classifyTextChange(text, nextText)).toBe(expected);
});
