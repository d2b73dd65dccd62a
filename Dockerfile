FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm run package -- /package
# The backend's dependencies at the lockfile's versions, without the app's build tools.
WORKDIR /package/package
RUN tar -xzf ../*.tgz --strip-components 1 && cp /source/package-lock.json /source/.npmrc . \
  && npm pkg delete workspaces devDependencies && npm install --omit=dev --no-audit --no-fund

FROM node:24-bookworm-slim
WORKDIR /app
COPY --from=build /package/package ./
RUN chmod +x backend/dist/main.js && ln -s /app/backend/dist/main.js /usr/local/bin/family-ledger \
  && install -d -o node -g node /data
ARG EXPO_PUBLIC_SENTRY_DSN
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3001 DATA_DIR=/data EXPO_PUBLIC_SENTRY_DSN=$EXPO_PUBLIC_SENTRY_DSN
USER node
VOLUME /data
EXPOSE 3001
HEALTHCHECK --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["family-ledger"]
CMD ["serve"]
