import withAsyncStorageSize from '@/plugins/withAsyncStorageSize';

it("replaces Android's database size in gradle.properties", async () => {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB' };
  const { mods } = withAsyncStorageSize({ name: 'Hopstamp', slug: 'hopstamp' }) as any;
  const { modResults } = await mods.android.gradleProperties({
    modRequest: {},
    modResults: [{ ...property, value: '6' }],
  });
  expect(modResults).toEqual([{ ...property, value: '1024' }]);
});
