# Build from the repository's root: docker build -f backend/Dockerfile .
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
# `carpool geo import` configures its road engine with Python.
RUN apt-get update \
  && apt-get install -y --no-install-recommends python3 \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/tmp,target=/built \
  npm install --global --ignore-scripts /built/shared-ride-carpool-*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data
USER node
ENV NODE_ENV=production CARPOOL_DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["carpool"]
CMD ["serve"]
