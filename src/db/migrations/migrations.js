// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_diary.sql';
import m0001 from './0001_create_rejected_versions.sql';
import m0002 from './0002_create_import_and_restore_logs.sql';
import m0003 from './0003_create_coach.sql';
import m0004 from './0004_index_food_names.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004
    }
  }
  