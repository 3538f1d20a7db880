import { outside } from './outside';

// What the other test suites share, loaded in plain Node: it stands for the office, not the phone.

const shared = (name: string) => outside(`./tests/${name}`);

export const { PASSWORD, startTestServer } = shared('server/support');
export const { pullAll, pushAll, upsert } = shared('support/push');
export const { seedInspection, zigzag } = shared('support/inspection');
export const { readDocx } = shared('support/docx');
export const { readPdf } = shared('support/pdf');
export const photos = shared('support/photos');
export const practice = shared('browser/support/practice');
export const reports = shared('support/seedReport');
