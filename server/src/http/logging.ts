import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/** Only named fields are logged: a database error's other fields can quote the row that it refused. */
export const loggerOptions = ({ logLevel }: Config): FastifyServerOptions['logger'] => ({
  level: logLevel,
  base: null,
  formatters: { level: (level) => ({ level }) },
  hooks: {
    logMethod(entry, write) {
      // The compressor reports a browser that left during a download, which is no fault.
      if (!(entry[0] instanceof Error && entry[0].message === 'premature close')) write.apply(this, entry);
    },
  },
  serializers: {
    err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    req: (request) => describeCall(request),
  },
});

const describeCall = ({ method, routeOptions, ip, caller }: FastifyRequest) => ({
  method,
  route: routeOptions.url,
  ip,
  businessId: caller?.businessId,
  tabletId: caller?.tabletId,
});

/** Tablets sync all day, so a call that went well is logged only at `debug`. */
export function logCalls(app: FastifyInstance) {
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const notable = status >= 400 || (request.method === 'POST' && !request.url.startsWith('/sync/'));
    request.log[notable ? 'info' : 'debug']({ req: request, status, ms: Math.round(elapsedTime) }, 'call');
    done();
  });
}
