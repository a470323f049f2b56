import type { IncomingMessage, RequestListener } from 'node:http';

/** A pattern is tried on the method and path, such as `PATCH /v1/uploads/…`. */
type RequestMatch = RegExp | ((request: IncomingMessage) => boolean);

interface Rule {
  match: RequestMatch;
  act(request: IncomingMessage, pass: () => void): void;
}

/** The network just in front of a test server, where requests can be seen, held or cut. */
export function createSiteNetwork(server: RequestListener) {
  const rules = new Set<Rule>();
  const seen: string[] = [];

  const listener: RequestListener = (request, response) => {
    const line = `${request.method} ${request.url}`;
    seen.push(line);
    const pass = () => void (request.socket.destroyed || server(request, response));
    const rule = [...rules].find(({ match }) =>
      typeof match === 'function' ? match(request) : match.test(line),
    );
    if (rule) rule.act(request, pass);
    else pass();
  };

  const network = {
    /** The method and path of each request so far. */
    seen,

    /** Breaks the connection of each matching request. Returns the way to stop. */
    cut(match: RequestMatch = /./) {
      const rule: Rule = { match, act: (request) => request.socket.destroy() };
      rules.add(rule);
      return () => void rules.delete(rule);
    },

    /** Keeps matching requests from the server until `release`. `reached` waits for the first. */
    hold(match: RequestMatch) {
      const waiting: (() => void)[] = [];
      let rule: Rule;
      const reached = new Promise<void>((resolve) => {
        rule = {
          match,
          act(_request, pass) {
            waiting.push(pass);
            resolve();
          },
        };
        rules.add(rule);
      });
      const release = () => {
        rules.delete(rule);
        for (const pass of waiting.splice(0)) pass();
      };
      return { reached, release };
    },
  };
  return { listener, network };
}
