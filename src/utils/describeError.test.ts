import { ApiError } from '@/api/errors';

import { describeError, UserFacingError } from './describeError';

describe('describeError', () => {
  it('shows a message that was written for the user', () => {
    expect(describeError(new UserFacingError('Pick a trade.'))).toBe('Pick a trade.');
  });

  it.each([
    new TypeError('pq: secret'),
    new ApiError(500, { code: 'internal', message: 'pq: secret' }),
  ])('hides the technical message of %p', (error) => {
    expect(describeError(error)).not.toContain('secret');
  });

  it.each([
    [20, '1 minute'],
    [840, '14 minutes'],
    [7300, '3 hours'],
  ])('rounds a Retry-After of %p seconds up to %p', (seconds, expected) => {
    const error = new ApiError(429, { code: 'rateLimited', message: '' }, seconds);

    expect(describeError(error)).toBe(`Too many tries. Try again in ${expected}.`);
  });
});
