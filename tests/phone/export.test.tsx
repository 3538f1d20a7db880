import { device, launchAs, reports, restart, screen, server, setOnline, sharePdf } from './support';

const { samplePhoto, seedReport, seedPlan } = reports;

test('a signed report is printed offline, with page numbers and a running header', async () => {
  const account = await server.signUp({ country: 'GB' });
  const photos = await Promise.all(Array.from({ length: 8 }, (_, at) => samplePhoto(at, 720)));
  const findings = ['Exit blocked src="x" ≥ ✓', 'יציאה 12345', 'Third', 'Fourth'].map((description) => ({
    description,
  }));
  const { inspectionId } = await seedReport(account, { findings, photos, signers: ['Ines Roth'] });
  await launchAs(account, `/inspections/${inspectionId}/export`);
  await screen.findByRole('button', { name: 'Share' });

  setOnline(false);
  await restart(`/inspections/${inspectionId}/export`);
  const pdf = await sharePdf();
  expect(screen.getByTestId('web-view').props.source.html).toContain('Alpha Foods');

  expect(pdf).toMatchObject({
    name: 'Alpha Foods - Fire safety walk - 2027-01-06.pdf',
    mimeType: 'application/pdf',
    title: 'Fire safety walk',
    signatures: 1,
  });
  expect(pdf.text).toContain('Exit blocked src="x" ≥ ✓');
  expect(pdf.images).toHaveLength(8);
  expect(pdf.pages.length).toBeGreaterThan(2);
  pdf.pages.forEach(({ text, width, height, runs }, at) => {
    expect([width, height].map((side) => Math.round(side / 5))).toEqual([119, 168]);
    expect(text).toContain(`Page ${at + 1} / ${pdf.pages.length}`);
    expect(runs.find((run) => run.text.startsWith('SHA'))!.y).toBeGreaterThan(height - 50);
    expect(runs.some((run) => run.text.includes('Alpha Foods') && run.y < 50)).toBe(at > 0);
  });
  expect([...new Set(device.printed[0].html.match(/(?<=@font-face \{ font-family: ")[^"]+/g))]).toEqual([
    'Inter',
    'Noto Sans Hebrew',
  ]);
});

test('without a share sheet, a plan is saved to a folder, on Letter in the United States', async () => {
  const account = await server.signUp({ country: 'US' });
  const { clientId } = await seedReport(account, { findings: [] });
  const markers = [{ n: 1, x: 0.5, y: 0.5, note: 'Hydrant' }];
  const planId = await seedPlan(account, clientId, (await samplePhoto(0, 720)).stored, markers);
  device.sharingAvailable = false;
  await launchAs(account, `/plans/${planId}/export`);
  const pdf = await sharePdf();
  expect(pdf.pages).toMatchObject([{ width: 612, height: 792 }]);
  expect(pdf.text).toMatch(/1 ?Hydrant/);
  expect(await screen.findByText('Saved')).toBeTruthy();
});
