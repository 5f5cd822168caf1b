require('fast-check').configureGlobal({ seed: 20270110, numRuns: 200 });
