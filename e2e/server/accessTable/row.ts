import { type CallerKind, type CallerName, CALLERS } from '../support/cast';
import type { Scene } from '../support/scene';

/** A status, or a 200 whose body holds the request's `subject`. */
export type Answer = number | 'shown';
export type Answers = Partial<Record<CallerKind | CallerName, Answer>>;

export interface Request {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** What a reply gives away if it holds this text. */
  subject?: string;
}

export interface Row {
  route: string;
  /** Tells the rows of one route apart. */
  when?: string;
  /** By caller, or else by kind of caller. */
  answers: Answers;
  /** A full example, with every optional key. Bad input is made from it too. */
  request?: (scene: Scene) => Request | Promise<Request>;
  /** Brings the scene to where the row needs it. */
  stage?: (scene: Scene) => Promise<Scene>;
  /** Gives a request that is to succeed something else to use up. */
  spare?: (scene: Scene, caller: CallerName) => Promise<Scene>;
}

export function everyone(answer: Answer): Answers {
  return { noLogin: answer, accounts: answer, keys: answer, sessions: answer };
}

// A token of the wrong kind for a route gets 403. What is not one's own is 404.
export const ANY_ACCOUNT = { ...everyone(403), noLogin: 401, accounts: 200 };
export const ANY_ACCOUNT_OR_KEY = { ...ANY_ACCOUNT, keys: 200 };
export const NO_ACCOUNT = { ...ANY_ACCOUNT, accounts: 404 };
export const OWNER = { ...NO_ACCOUNT, owner: 200 };
export const OWNER_OR_KEY = { ...OWNER, keys: 404, ownersKey: 200 };
export const OWNERS_LIST: Answers = { ...ANY_ACCOUNT, owner: 'shown' };
export const OWNERS_OR_KEYS_LIST: Answers = {
  ...OWNERS_LIST,
  keys: 200,
  ownersKey: 'shown',
};

export function titleOf({ route, when }: Row) {
  return when ? `${route}, ${when}` : route;
}

/** Each caller that the row names, with the answer that is due to them. */
export function answersOf({ answers }: Row) {
  return Object.entries(CALLERS)
    .flatMap(([kind, names]) =>
      names.map(caller => ({
        caller,
        answer: answers[caller] ?? answers[kind],
      })),
    )
    .filter(({ answer }) => answer !== undefined);
}

export function isRefusal(answer: Answer) {
  return answer !== 'shown' && answer >= 400;
}

export function send(
  scene: Scene,
  caller: CallerName,
  route: string,
  { params = {}, query, body }: Request,
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+|\*/g, name =>
    encodeURIComponent(String(params[name.replace(':', '')]).toWellFormed()),
  );
  return scene.server
    .as(scene[caller].accessToken)
    .request(
      method,
      query ? `${path}?${new URLSearchParams(query)}` : path,
      method === 'GET' ? undefined : body,
    );
}
