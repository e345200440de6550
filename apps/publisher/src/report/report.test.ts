import { parseManifest } from '@trails/content';
import { describe, expect, test } from 'vitest';
import { createManifestJson } from '../../../../test/support/site-fixture';
import { formatCsv } from './format-csv';
import { renderReportPage } from './page/report-page';
import { summarizeUsage } from './summarize-usage';

const { manifest } = parseManifest(createManifestJson());
const installs = [{ day: '2027-03-01', count: 2 }];

function createCount(event, count, overrides) {
  return {
    day: '2027-03-01',
    event,
    language: 'cy',
    trailId: null,
    pointId: null,
    method: null,
    count,
    ...overrides,
  };
}
const createVisits = (pointId, method, count, trailId = 'river') =>
  createCount('point_triggered', count, { trailId, pointId, method });
const summarizeEvents = (events, options) =>
  summarizeUsage({ events, installs }, { today: '2027-03-03', manifest, ...options });

function createManifestWithTitle(title) {
  const json = createManifestJson();
  json.guide.name = json.trails[0].title = json.trails[0].points[0].title = { cy: title };
  return parseManifest(json).manifest;
}

describe('summarizeUsage', () => {
  test('totals every event name, with zero for one that did not occur', () => {
    const { totals } = summarizeEvents([
      createCount('app_open', 2),
      createCount('app_open', 3, { language: 'en' }),
    ]);
    expect(totals).toEqual({
      app_open: 5,
      trail_opened: 0,
      walk_started: 0,
      point_triggered: 0,
      postcard_saved: 0,
      download_failed: 0,
    });
  });

  test('lists every day from the first event until today', () => {
    expect(summarizeEvents([createCount('app_open', 2)]).days).toMatchObject([
      { day: '2027-03-01', installs: 2 },
      { day: '2027-03-02', installs: 0 },
      { day: '2027-03-03', installs: 0 },
    ]);
  });

  test('does not pad a period of centuries with empty days', () => {
    expect(
      summarizeEvents([createCount('app_open', 2)], { from: '1000-01-01', to: '9999-01-01' }).days,
    ).toHaveLength(1);
  });

  test('lists points in trail order, unvisited ones included, then removed ones', () => {
    const [trail] = summarizeEvents([
      createVisits('arch', 'gps', 1),
      createVisits('bridge', 'gps', 4),
    ]).trails;
    expect(trail.points).toMatchObject([
      { id: 'weir', order: 1, visits: { total: 0 } },
      { id: 'bridge', order: 2, visits: { total: 4 } },
      { id: 'arch', order: null, visits: { total: 1 } },
    ]);
  });

  test('finds the trail of a visit that has no trailId', () => {
    expect(summarizeEvents([createVisits('weir', 'gps', 4, null)]).trails).toMatchObject([
      { id: 'river', totals: { point_triggered: 4 } },
    ]);
  });

  test.each([
    [3, 2, true],
    [3, 3, false],
    [4, 0, false],
  ])('with %i manual and %i GPS visits, isMostlyManual is %s', (manualCount, gpsCount, expected) => {
    const [trail] = summarizeEvents([
      createVisits('weir', 'manual', manualCount),
      createVisits('weir', 'gps', gpsCount),
    ]).trails;
    expect(trail.points[0].isMostlyManual).toBe(expected);
  });
});

describe('formatCsv', () => {
  const counts = { events: [createVisits('weir', 'gps', 4)], installs };

  test('writes a BOM, a header, the counts and the installs', () => {
    expect(formatCsv(counts, manifest, 'en').split('\r\n')).toEqual([
      '\uFEFFDay,Event,Language,Trail id,Trail,Point number,Point id,Point,Method,Count,Devices',
      '2027-03-01,point_triggered,cy,river,Riverside,1,weir,The weir,gps,4,',
      '2027-03-01,,,,,,,,,,2',
      '',
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the title %s from becoming a formula', (title) => {
    expect(formatCsv(counts, createManifestWithTitle(title), 'cy')).toContain(`,'${title},`);
  });

  test('quotes a title that a semicolon separator would split', () => {
    expect(formatCsv(counts, createManifestWithTitle('a;=1+1'), 'cy')).toContain(',"a;=1+1",');
  });
});

describe('renderReportPage', () => {
  const events = [
    createVisits('weir', 'manual', 1000),
    createCount('download_failed', 3000, { language: 'en', trailId: 'river' }),
  ];
  const renderPage = (report, language) => renderReportPage(report, { byTrailId: new Map() }, language);

  test.each([
    ['cy', '1 Mawrth 2027 – 3 Mawrth 2027'],
    ['en', '1 March 2027 – 3 March 2027'],
  ])('writes the period in %s', (language, expectedPeriod) => {
    expect(renderPage(summarizeEvents(events), language)).toContain(expectedPeriod);
  });

  test.each([
    ['the share of Welsh', /Use in Welsh<\/dt>\s*<dd>25%/],
    ['a point that is mostly marked by hand', /Pins to check.*The weir.*100%/s],
    ['the failed downloads of a trail', /Failed downloads.*Riverside.*3,000/s],
  ])('shows %s', (_name, expectedPattern) => {
    expect(renderPage(summarizeEvents(events), 'en')).toMatch(expectedPattern);
  });

  test('keeps markup in a title as text', () => {
    const page = renderPage(
      summarizeEvents(events, { manifest: createManifestWithTitle('<x-markup>') }),
      'cy',
    );
    expect(page).toContain('&lt;x-markup&gt;');
    expect(page).not.toContain('<x-markup>');
  });

  test('says that nothing was recorded in an empty period', () => {
    expect(renderPage(summarizeEvents([]), 'en')).toContain('Nothing was recorded');
  });
});
