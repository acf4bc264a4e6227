import { offsetByMetres, Problem, type DefectDetail, type Role } from '@road-inspect/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { digestOf, NO_FINDINGS } from '../fake/canned';
import { defectOf, FAKE_CENTRE, seedDefect } from '../fake/defect-records';
import { openApp, tap, taps, type, wait } from '../support/open-app';
import { choose } from '../support/picker-driver';
import { phone } from '../support/test-phone';
import * as Haptics from 'expo-haptics';

const east = (metres: number) => offsetByMetres(FAKE_CENTRE, metres, 0);
const seed = (fields: Partial<DefectDetail> = {}) => seedDefect(phone.backend, fields).id;
const stored = (id: string) => defectOf(phone.backend, id);
const openDefect = (as: Role, id: string) => openApp({ as, url: `/defects/${id}` });
const offered = () =>
  screen
    .queryAllByTestId(/^defect-(validate|reject|reopen|undo|create-order|open-order)$/)
    .map(({ props }) => props.testID.slice(7));

beforeEach(() => {
  jest.useFakeTimers();
  phone.gps.moveTo(FAKE_CENTRE);
});

describe('Defect Detail', () => {
  test("it shows where the defect is, what is near it, and the AI's box on a photo that opens full screen", async () => {
    const { photos } = phone.backend.presentPhotos([phone.backend.storePhoto()]);
    const id = seed({
      ...east(120),
      photos: [{ ...photos[0]!, box: { x: 0.25, y: 0.5, width: 0.5, height: 0.25 } }],
    });
    const [near, beyond] = [seed({ ...east(140), status: 'resolved' }), seed(east(150))];
    await openDefect('operations', id);
    expect(screen.getByTestId('defect-facts')).toHaveTextContent(
      /Moderate.*AI confidence90%First seen.*Last seen/,
    );
    expect(screen.getByTestId('defect-direction')).toHaveTextContent(/120 m east of you/);
    expect(screen.getByTestId(`defect-row-${near}`)).toHaveTextContent(/20 m.*Resolved/);
    expect(screen.queryByTestId(`defect-row-${beyond}`)).toBeNull();
    expect(offered()).toEqual([]);

    await tap('photo-open-0');
    fireEvent(screen.getByTestId('viewer-photo'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
    fireEvent(screen.getByTestId('viewer-photo-loading'), 'load', {
      nativeEvent: { source: { width: 1600, height: 1200 } },
    });
    expect(screen.getByTestId('viewer-photo-box')).toHaveStyle({
      left: '25%',
      top: '50%',
      width: '50%',
      height: '25%',
    });
    await tap('viewer-toggle-box');
    expect(screen.queryByTestId('viewer-photo-box')).toBeNull();
  });

  test('check 3: a blank reason is blocked; with one, the finding is rejected and an engineer can reopen it', async () => {
    const id = seed();
    await openDefect('engineer', id);
    await tap('defect-reject');
    await type('reject-reason', '   ');
    await tap('reject-confirm');
    expect(screen.getByText('Choose a reason above, or write one.')).toBeOnTheScreen();
    expect(phone.backend.script.callsTo('rejectDefect')).toEqual([]);

    await type('reject-reason', 'A wet patch');
    await tap('sheet-close');
    await tap('defect-reject');
    await tap('reject-confirm');
    expect(screen.getByTestId('defect-reject-reason')).toHaveTextContent(
      /Rejected by Test engineer: A wet patch/,
    );
    expect(offered()).toEqual(['undo']);
    await wait(31_000);
    expect(offered()).toEqual(['reopen']);
    await tap('defect-reopen');
    await wait();
    expect(offered()).toEqual(['reject', 'validate']);
    expect(screen.getByTestId('defect-history')).toHaveTextContent(
      /Reopened for review.*Rejected.*Detected by the AI/,
    );
  });

  test('check 7: an inspector validates with a correction, feels it, and is offered no work order', async () => {
    const id = seed();
    await openDefect('inspector', id);
    await tap('defect-correct');
    await choose('correction-type', 'crack');
    await tap('correction-severity-5');
    await tap('correction-confirm');
    expect(stored(id)).toMatchObject({ status: 'validated', type: 'crack', severity: 5 });
    expect(screen.getByTestId('defect-ai-said')).toHaveTextContent(/Pothole · Severity 3 of 5/);
    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('success');
    expect(offered()).toEqual(['undo']);
    await tap('defect-undo');
    expect(stored(id)).toMatchObject({ status: 'pending', type: 'pothole' });
  });

  test("a refusal shows the server's message, and the loser of a race sees who decided", async () => {
    const id = seed();
    const { backend } = phone;
    await openDefect('inspector', id);
    backend.script.failNext(
      'validateDefect',
      new Problem(423, { code: 'survey_locked', message: 'The survey is being audited' }),
    );
    await tap('defect-validate');
    expect(screen.getByTestId('defect-refusal')).toHaveTextContent(/The survey is being audited/);

    backend.sockets.clear();
    backend.callAs(backend.users.engineer, 'rejectDefect', { id, reason: 'duplicate' });
    await tap('defect-validate');
    expect(screen.getByTestId('defect-refusal')).toHaveTextContent(
      /Already rejected by Test engineer/,
    );
    expect(screen.getByTestId('defect-status')).toHaveTextContent(/Rejected/);
    expect(offered()).toEqual([]);
  });
});

describe('Review', () => {
  const isShown = (id: string) => screen.queryByTestId(`review-finding-${id}`) !== null;

  test('from Today, nearest first: one tap validates, two reject, one skips, one undoes', async () => {
    const [a, b, c] = [10, 20, 30].map((metres, index) =>
      seed({ ...east(metres), severity: index + 1 }),
    ) as [string, string, string];
    const briefing = (waiting: string[], validated: number) => {
      phone.backend.canned.getToday = {
        findings: {
          ...NO_FINDINGS,
          waiting: { ...digestOf(...waiting.map(stored)), radiusM: 2000 },
          done: { ...NO_FINDINGS.done, validated },
        },
      };
    };
    briefing([a, b, c], 0);
    await openApp({ as: 'inspector', url: '/today' });
    expect(screen.getByText('3 findings are waiting within 2 km')).toBeOnTheScreen();
    await tap('today-waiting-action');
    expect(screen.getByTestId('review-progress')).toHaveTextContent('1 of 3');
    expect(screen.getAllByTestId('review-next-photo-loading')).toHaveLength(2);

    await tap('defect-validate');
    expect([taps(), stored(a).status]).toEqual([2, 'validated']);
    await tap('defect-reject');
    await tap('reject-shadow_or_stain');
    expect([taps(), stored(b).rejectReason]).toEqual([4, 'shadow_or_stain']);
    await tap('review-undo');
    expect([taps(), stored(b).status, isShown(b)]).toEqual([5, 'pending', true]);

    await tap('review-skip');
    expect(isShown(c)).toBe(true);
    await tap('defect-validate');
    expect(within(screen.getByTestId('review-validated')).getByText('2')).toBeOnTheScreen();
    await tap('review-revisit');
    briefing([], 3);
    await tap('defect-validate');
    await tap('review-done');
    await wait(3000);
    expect([a, b, c].map((id) => stored(id).status)).toEqual(Array(3).fill('validated'));
    expect(screen.getByText('No findings are waiting')).toBeOnTheScreen();
    expect(screen.getByText('3 jobs done today')).toBeOnTheScreen();
  });

  test("from Findings, worst first within its filter: a slow reply holds nothing up, and a colleague's decision is passed over", async () => {
    const [mild, worst, bad] = [1, 5, 4].map((severity) => seed({ severity })) as [
      string,
      string,
      string,
    ];
    seed({ type: 'crack', severity: 5 });
    const { backend } = phone;
    await openApp({ as: 'inspector', url: '/findings?type=pothole' });
    await tap('findings-review');
    expect(isShown(worst)).toBe(true);
    backend.script.holdNextReply('validateDefect');
    await tap('defect-validate');
    expect(isShown(bad)).toBe(true);

    backend.callAs(backend.users.engineer, 'rejectDefect', { id: bad, reason: 'duplicate' });
    await wait(1000);
    expect(isShown(mild)).toBe(true);
    expect(screen.getByTestId('review-news')).toHaveTextContent(
      /Already rejected by Test engineer/,
    );

    backend.script.failNext('validateDefect', new Problem(503, { code: 'busy', message: '' }));
    await tap('defect-validate');
    expect(screen.getByTestId('review-news')).toHaveTextContent(/Not saved. The server is busy/);
    await wait(1000);
    await tap('review-retry');
    expect(stored(mild).status).toBe('validated');
  });

  test('operations may not open it by a link', async () => {
    await openApp({ as: 'operations', url: '/review' });
    expect(screen.getByTestId('state-forbidden')).toBeOnTheScreen();
  });
});
