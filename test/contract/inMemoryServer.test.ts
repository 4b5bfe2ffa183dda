import { create } from 'axios';

import { createInMemoryServer } from '../server/inMemoryServer';
import { describeContract } from './describeContract';

describeContract(() => {
  const { adapter, inbox } = createInMemoryServer();
  return { http: create({ adapter, validateStatus: null }), inbox };
});
