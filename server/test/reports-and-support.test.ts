import { beforeEach, describe, expect, test } from 'vitest';
import { helperWithJob, openThread, underApi, uploadPhoto } from './support/chat';
import { staffAt } from './support/desk';
import { ok, outcome, serverForTests } from './support/server';

const server = serverForTests('PostgreSQL');
beforeEach(() => server.setClock('2027-01-08 10:00'));

const markup = '<script>alert("hi")</script> & <b>more</b>';
const report = (helper, changes = {}) =>
  helper.post('/reports', { category: 'pay', text: 'I was not paid in full.', ...changes });
const alertKinds = async (helper) => (await ok(helper.get('/alerts'))).alerts.map((a) => a.kind);

describe('reports', () => {
  test('the description takes 10 to 1,000 characters, and up to three of her own photos', async () => {
    const [helper, other] = [await server.addHelper(), await server.addHelper()];
    const photoUrls = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(helper)));
    const cases = [
      [{ text: 'x'.repeat(9) }, '400 bad_input'],
      [{ text: `${'x'.repeat(9)}   ` }, '400 bad_input'],
      [{ text: 'x'.repeat(10) }, '200'],
      [{ text: 'x'.repeat(1000) }, '200'],
      [{ text: 'x'.repeat(1001) }, '400 bad_input'],
      [{ category: 'gossip' }, '400 bad_input'],
      [{ photoUrls: photoUrls.slice(0, 3) }, '200'],
      [{ photoUrls }, '400 bad_input'],
      [{ photoUrls: ['https://example.com/photo.jpg'] }, '400 bad_input'],
      [{ photoUrls: [await uploadPhoto(other)] }, '404 not_found'],
    ];
    for (const [changes, expected] of cases) {
      expect(await outcome(report(helper, changes)), JSON.stringify(changes)).toBe(expected);
    }
  });

  test('retries, even at the same moment, are one report', async () => {
    const helper = await server.addHelper();
    const answers = await Promise.all(
      Array.from({ length: 25 }, () => ok(report(helper, { clientId: 'draft' })))
    );
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect((await ok(helper.get('/reports'))).reports).toEqual([answers[0]]);
  });

  test('her list is paged, newest first, and the 21st report in an hour waits', async () => {
    const helper = await server.addHelper();
    await Promise.all(Array.from({ length: 20 }, () => ok(report(helper))));
    expect(await outcome(report(helper))).toBe('429 too_many_requests');
    await server.setClock('2027-01-08 11:00');
    const newest = await ok(report(helper));

    const first = await ok(helper.get('/reports'));
    const second = await ok(helper.get(`/reports?cursor=${first.nextCursor}`));
    expect([first.reports[0], second.nextCursor]).toEqual([newest, null]);
    expect(new Set([...first.reports, ...second.reports].map(({ id }) => id)).size).toBe(21);
  });

  test('neither the household nor another helper can tell that a report exists', async () => {
    const { helper, job, householdReads } = await helperWithJob(server);
    const jobPath = `/household/jobs/${job.id}`;
    const before = await ok(server.household.get(jobPath));
    const photo = await uploadPhoto(helper);
    const { id } = await ok(report(helper, { jobId: job.id, photoUrls: [photo] }));

    expect(await ok(server.household.get(jobPath))).toEqual(before);
    expect(await householdReads()).toEqual([]);
    expect(await outcome(server.household.get(jobPath + underApi(photo)))).toBe('404 not_found');
    expect(await outcome(server.household.get(`/reports/${id}`))).toBe('401 signed_out');

    const other = await server.addHelper();
    expect(await outcome(other.get(`/reports/${id}`))).toBe('404 not_found');
    expect(await outcome(other.get(underApi(photo)))).toBe('404 not_found');
    expect(await outcome(report(other, { jobId: job.id }))).toBe('404 not_found');
    expect((await ok(other.get('/reports'))).reports).toEqual([]);
  });

  test('a new safety report leads the queue, and she hears each change of its status', async () => {
    const { helper, job, openChat, householdSays } = await helperWithJob(server);
    const desk = staffAt(server.origin);
    await ok(householdSays(markup));
    await ok(report(helper));
    await server.setClock('2027-01-08 10:05');
    const photoUrls = [await uploadPhoto(helper)];
    const { id } = await ok(
      report(helper, { category: 'safety', text: markup, jobId: job.id, photoUrls })
    );
    const path = `/reports/${id}`;
    const firstInQueue = async () =>
      /href="\/desk(\/reports\/[^"]+)"/.exec((await desk.open()).html)[1];
    expect(await firstInQueue()).toBe(path);

    const page = await desk.open(path);
    expect(page.text.split(markup)).toHaveLength(3);
    expect(page.html).not.toMatch(/<script|<b>/);
    expect((await desk.open(underApi(photoUrls[0]))).headers.get('content-type')).toBe(
      'image/jpeg'
    );

    const [chat, live] = [await openChat(), await helper.openSocket()];
    for (const status of ['InReview', 'Resolved']) {
      await desk.submit(path, 'set-report-status', { status });
      await expect
        .poll(() => chat.events)
        .toContainEqual({ type: 'report.status', reportId: id, status });
      expect(await ok(helper.get(path))).toMatchObject({ status, text: markup, photoUrls });
    }
    await expect.poll(() => live.events).toContainEqual({ type: 'stale', topics: ['reports'] });
    expect(await alertKinds(helper)).toContain('report_status');
    expect(await firstInQueue()).not.toBe(path);
  });
});

describe('support', () => {
  const isQueued = async (desk, helper) =>
    (await desk.open()).html.includes(`/support/${helper.id}`);

  test('a Sunday message keeps its job and its phone number, and the answer reaches her', async () => {
    const { helper, job } = await helperWithJob(server);
    const desk = staffAt(server.origin);
    await server.setClock('2027-01-10 10:00');
    const text = `Call me on 082 123 4567 ${markup}`;
    const message = { clientId: 'form', text, jobId: job.id };
    await ok(helper.post('/support/messages', message));
    await ok(helper.post('/support/messages', message));
    expect(await isQueued(desk, helper)).toBe(true);

    const page = await desk.open(`/support/${helper.id}`);
    expect(page.text).toContain(text);
    expect(page.html).not.toMatch(/<script|<b>/);
    expect(page.link('About this job')).toBe(`/jobs/${job.id}`);

    const chat = await openThread(helper, '/support/chat');
    await desk.sendForm(page, 'answer-support', { text: 'We will call 082 123 4567' });
    const answer = { seq: 2, sender: 'support', text: 'We will call 082 123 4567' };
    await expect.poll(() => chat.heard('message.new')).toMatchObject([{ message: answer }]);
    expect((await ok(helper.get('/support/messages'))).messages).toMatchObject([message, answer]);
    expect(await isQueued(desk, helper)).toBe(false);

    expect(await alertKinds(helper)).toEqual(['support_reply']);
    await ok(helper.put('/support/messages/read'));
    expect(await alertKinds(helper)).toEqual([]);
  });

  test('what she writes while staff are typing keeps her in the queue', async () => {
    const helper = await server.addHelper();
    const desk = staffAt(server.origin);
    const chat = await openThread(helper, '/support/chat');
    await chat.say({ text: 'My payout is late' });
    const page = await desk.open(`/support/${helper.id}`);
    await chat.say({ text: 'And my bank has changed' });

    await desk.sendForm(page, 'answer-support', { text: 'It comes on Friday' });
    expect(await isQueued(desk, helper)).toBe(true);
    await desk.submit(page.path, 'close-support');
    expect(await isQueued(desk, helper)).toBe(false);
  });

  test("she cannot attach another helper's job, or read another's thread", async () => {
    const { helper, job } = await helperWithJob(server);
    const other = await server.addHelper();
    await ok(helper.post('/support/messages', { text: 'Private' }));
    const attached = other.post('/support/messages', { text: 'Hello', jobId: job.id });
    expect(await outcome(attached)).toBe('404 not_found');
    expect((await ok(other.get('/support/messages'))).messages).toEqual([]);
    expect(await outcome(other.get(`/jobs/${helper.id}/messages`))).toBe('404 not_found');
  });
});
