FROM node:24-slim
WORKDIR /app

COPY package.json package-lock.json ./
COPY packages/contract/package.json packages/contract/
COPY apps/server/package.json apps/server/
COPY apps/mobile/package.json apps/mobile/
RUN npm ci --omit=dev --workspace @brf/server && install -d -o node /data/files

COPY packages/contract/src packages/contract/src
COPY apps/server/src apps/server/src

USER node
ENV HOST=0.0.0.0 FILE_DIRECTORY=/data/files
VOLUME /data/files
EXPOSE 3000
# What `npm start` runs. Without npm in between, the server receives SIGTERM.
CMD ["node", "--max-semi-space-size=16", "--heap-growing-percent=50", "apps/server/src/main.ts"]
