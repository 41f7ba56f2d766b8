import { staffBody } from '@telehf/domain/administration/schemas';

import { createOrResetAdmin } from '../administration/issue-access';
import { systemClock } from '../clock';
import { parseInput } from '../http/errors';
import { withStore } from './with-store';

export async function createAdmin(typedUserId: string, options: { json?: boolean }): Promise<void> {
  const userId = parseInput(staffBody.pick({ user_id: true }), { user_id: typedUserId }).user_id;
  const { user_id, one_time_password, database } = await withStore(async (store, database) => ({
    ...(await createOrResetAdmin(store, userId, systemClock.now())),
    database,
  }));
  console.log(
    options.json
      ? JSON.stringify({ user_id, one_time_password, database })
      : `Database:           ${database}\nUser ID:            ${user_id}\nOne-time password:  ${one_time_password}`,
  );
}
