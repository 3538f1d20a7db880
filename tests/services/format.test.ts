import { disk, TestDevice } from './support/device';
import { sealedReport } from '@/domain/report';
import stored from '../formats/device-0.1/asyncStorage.json';
import expected from '../formats/device-0.1/expected.json';
import files from '../formats/device-0.1/files.json';

test('what release 0.1 stored on a phone opens whole', async () => {
  const device = new TestDevice(jest.fn());
  for (const [key, value] of Object.entries(stored))
    disk.values.set(key.replace('ACCOUNT', device.id), value);
  await device.start();

  expect(device.records()).toMatchObject(expected.records);
  expect(device.replica.tables.op.size).toBe(expected.unsent);
  const [{ bodyKey, fingerprint }] = device.data.all('seal');
  expect(sealedReport(Buffer.from(files[bodyKey], 'base64').toString(), fingerprint)).toMatchObject({
    content: { client: { name: 'Alpha Foods' }, findings: [{ description: 'Blocked exit' }] },
    signatures: [{ name: 'Signer' }],
  });
});
