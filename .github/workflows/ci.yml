name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  check:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    services:
      postgres:
        # The major version of the runner's pg_dump.
        image: postgres:16
        env:
          POSTGRES_PASSWORD: postgres
        ports: ['5432:5432']
        options: --health-cmd pg_isready --health-interval 5s --health-retries 10
    env:
      DATABASE_URL: postgres://postgres:postgres@127.0.0.1:5432/postgres
      CHROMIUM_PATH: /usr/bin/google-chrome
      EXPO_OFFLINE: 1
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version-file: .nvmrc
          cache: npm
      - run: npm ci
      - run: npm run lint
      - run: npm run typecheck
      - run: npm run generate:database-types -- --verify
      - run: npm test
      - run: npm run test:development
      - run: npm run test:production
      - run: npm run test:resilience
      - run: npm run test:bundles
        env:
          EXPO_PUBLIC_SERVER_URL: https://brf.example.com
