import { CHAT_LIMITS, findMessageProblems } from '../src/chat.js';

const clientId = 'one';

test('a message needs text or media', () => {
  expect(findMessageProblems({ clientId, text: 'Hi' })).toEqual({});
  expect(
    findMessageProblems({ clientId, text: '', mediaUrl: `/media/${'a'.repeat(32)}.mp4` }),
  ).toEqual({});
  expect(findMessageProblems({ clientId }).text.code).toBe('required');
  expect(findMessageProblems({ clientId, text: ' \n' }).text.code).toBe('required');
});

test('the longest text fits in a frame, even with every character escaped', () => {
  const text = '😀'.repeat(CHAT_LIMITS.textCharacters);
  expect(findMessageProblems({ clientId, text })).toEqual({});
  expect(findMessageProblems({ clientId, text: `${text}!` }).text.code).toBe('too_long');
  expect(text.length * '\\ud83d'.length).toBeLessThan(CHAT_LIMITS.frameBytes - 1024);
});
