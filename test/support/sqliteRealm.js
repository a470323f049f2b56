// The addon keeps the error class of the first test file that loaded it, which later files cannot match.
require('better-sqlite3/build/Release/better_sqlite3.node').isInitialized = false;
