import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import { buildEdit, buildRecord, buildTombstone } from '../support/records.js';

const record = buildRecord('weighIn', { kg: 70 });

describe('two users with equal record ids', () => {
  it("never pulls the other user's record", async ({ server, user }) => {
    const otherUser = await server.signIn();
    const ownRecord = buildRecord();
    await user.push([record]);
    await otherUser.push([ownRecord]);

    expect(await otherUser.pullAll()).toEqual([ownRecord]);
  });

  it("is not superseded by the other user's later record", async ({ server, user }) => {
    const otherUser = await server.signIn();
    await user.push([buildEdit(record, { kg: 99 })]);

    expect(await otherUser.pushForStatuses([record])).toEqual(['applied']);
  });

  it('returns each user their own version when superseded', async ({ server, user }) => {
    const otherUser = await server.signIn();
    const otherVersion = buildEdit(record, { kg: 99 });
    await user.push([record]);
    await otherUser.push([otherVersion]);

    expect(await user.push([record])).toMatchObject([{ record }]);
    expect(await otherUser.push([record])).toMatchObject([{ record: otherVersion }]);
  });

  it.for([
    ['edit', buildEdit(record, { kg: 99 })],
    ['tombstone', buildTombstone(record)],
  ] as const)("is unchanged by the other user's %s", async ([, otherVersion], { server, user }) => {
    await user.push([record]);
    await (await server.signIn()).push([otherVersion]);

    expect(await user.pullAll()).toEqual([record]);
  });

  it.for(['/sync', '/account'])(
    "is unchanged by the other user's DELETE %s",
    async (path, { server, user }) => {
      const otherUser = await server.signIn();
      await user.push([record]);
      await otherUser.push([record]);
      await otherUser.http.delete(path).expect(204);

      expect(await user.pull()).toMatchObject({ records: [record], syncGeneration: 1 });
    },
  );
});
