import { Mailbox } from '../mail/testing/mailbox';
import { entry } from '../testing/rows';
import { TestBackend } from '../testing/test-backend';
import { change } from '../testing/test-user';

test('logs are JSON lines that name the route and the fault, and hold nothing that anyone sent', async () => {
  const mailbox = Object.assign(new Mailbox(), { refusing: true });
  const backend = await TestBackend.start({ LOG_LEVEL: 'info', SMTP_URL: await mailbox.open() });
  const user = await backend.signIn('private@example.com');
  await user.createHousehold();
  const written = [];
  const stderr = jest.spyOn(process.stderr, 'write').mockImplementation((line) => written.push(line) > 0);
  try {
    await user.outcome('POST', '/auth/magic-link', { email: user.email });
    await user.outcome('POST', '/auth/refresh', { refresh_token: 'private-token' });
    await user.outcome('POST', '/changes', '{"note": private');
    await user.outcome('GET', '/transactions/private?note=private');
    await user.outcome('GET', '/private');
    await user.push(change(entry(user, { note: 'private', amount: '-987654' })));
    // The driver's error now quotes its query and parameters.
    await backend.query('alter table users rename to gone');
    const answer = await user.request('GET', '/me');
    expect(answer.body).toEqual({
      status: 500,
      code: 'internal',
      message: 'The server failed. Its log has the details.',
    });
  } finally {
    stderr.mockRestore();
    await Promise.all([backend.stop(), mailbox.close()]);
  }

  expect(written.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ msg: 'mail failed', advice: expect.stringContaining('MAIL_FROM') }),
      expect.objectContaining({ level: 'info', route: '/transactions/:id', status: 404 }),
      expect.objectContaining({ level: 'error', route: '/me', fault: expect.objectContaining({ code: '42P01' }) }),
    ]),
  );
  const outsideFrames = written.join().replace(/"frames":\[.*?\]\}/g, '');
  for (const secret of ['private', '987654', '127.0.0.1']) expect(outsideFrames).not.toContain(secret);
  for (const secret of [user.id, user.email, user.tokens.access_token]) expect(written.join()).not.toContain(secret);
});
