import type { AppContext } from '../../src/context.js';
import { findOrCreateUser } from '../../src/users/registration.js';
import { DEMO_ACCOUNTS } from './accounts.js';

export async function seedDemoDataOnce(context: AppContext): Promise<void> {
  for (const email of Object.values(DEMO_ACCOUNTS)) {
    await findOrCreateUser(context, { email, locale: 'en', country: 'TN' }, context.clock.getNow());
  }
}
