import axios, {AxiosError} from 'axios';
import type {
  AxiosAdapter,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from 'axios';
import WebSocket from 'ws';
import type {Connectivity, SocketFactory} from '../../src/services/network';
import type {Operation, Schemas} from '../../src/types/entities';
import {createEmitter} from '../../src/utils/emitter';

/** `lost_reply` reaches the server; no other fault does. An object is a substitute response. */
export type Fault =
  | 'unreachable'
  | 'hang'
  | 'lost_reply'
  | {status: number; contentType: string; body: string};

export const CAPTIVE_PORTAL = {
  status: 200,
  contentType: 'text/html',
  body: '<h1>Sign in to this Wi-Fi</h1>',
};

export const SERVER_ERROR = {
  status: 503,
  contentType: 'application/json',
  body: '{"error": {"code": "unavailable", "message": "simulated outage"}}',
};

export interface RequestRecord {
  /** The last path segment: `sync`, `changes` or `events`. */
  route: string;
  startedAt: number;
  since?: number;
  operations: Operation[];
  /** The server's results for `operations`, even if the phone never got them. */
  results: Schemas['OperationResult'][];
}

const sendHttpRequest = axios.getAdapter('http');

/** One phone's link to the real server, with injectable faults. */
export class SimulatedNetwork {
  requests: RequestRecord[] = [];
  selectFault: (request: RequestRecord) => Fault | false = () => false;
  maxPageSize = Infinity;
  /** Requests that the server has not answered yet. */
  activeRequestCount = 0;
  private isOnline = true;
  private isSocketBlocked = false;
  private readonly sockets = new Set<WebSocket>();
  private readonly connectivityChanges = createEmitter<boolean>();

  readonly connectivity: Connectivity = {
    subscribe: listener => {
      listener(this.isOnline);
      return this.connectivityChanges.subscribe(listener);
    },
  };

  readonly createSocket: SocketFactory = (url, handlers) => {
    const socket = new WebSocket(url);
    this.sockets.add(socket);
    socket.on('open', handlers.onOpen);
    socket.on('message', data => handlers.onMessage(String(data)));
    // A close event follows every error.
    socket.on('error', () => {});
    socket.on('close', () => {
      this.sockets.delete(socket);
      handlers.onClose();
    });
    if (!this.isOnline || this.isSocketBlocked) {
      socket.terminate();
    }
    return {send: data => socket.send(data), close: () => socket.terminate()};
  };

  /** As on a real network, an aborted request can still reach the server. */
  readonly sendRequest: AxiosAdapter = async config => {
    let failRequest!: () => void;
    const failure = new Promise<never>((_, reject) => {
      failRequest = () => reject(buildNetworkError(config));
    });
    const timer = setTimeout(failRequest, config.timeout);
    config.signal?.addEventListener?.('abort', failRequest);
    try {
      return await Promise.race([this.routeRequest(config), failure]);
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', failRequest);
    }
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectivityChanges.emit(isOnline);
  }

  setSocketBlocked(isBlocked: boolean) {
    this.isSocketBlocked = isBlocked;
    if (isBlocked) {
      this.sockets.forEach(socket => socket.terminate());
    }
  }

  /** Applies `fault` to the requests for `route`, or to all requests. */
  injectFault(fault: Fault, route?: string) {
    this.selectFault = request => (!route || request.route === route) && fault;
  }

  clearFaults() {
    this.selectFault = () => false;
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  private async routeRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const request: RequestRecord = {
      route: config.url!.split('/').at(-1)!,
      startedAt: Date.now(),
      since: config.params?.since,
      operations: JSON.parse(config.data ?? '{}').operations ?? [],
      results: [],
    };
    this.requests.push(request);
    const fault = this.isOnline ? this.selectFault(request) : 'unreachable';
    if (fault === 'hang') {
      return new Promise(() => {});
    }
    if (typeof fault === 'object') {
      return substituteResponse(config, fault);
    }
    if (!fault) {
      return this.forwardRequest(config, request);
    }
    if (fault === 'lost_reply') {
      await Promise.allSettled([this.forwardRequest(config, request)]);
    }
    throw buildNetworkError(config);
  }

  private async forwardRequest(
    config: InternalAxiosRequestConfig,
    request: RequestRecord,
  ) {
    const params = config.params && {
      ...config.params,
      limit: Math.min(config.params.limit, this.maxPageSize),
    };
    this.activeRequestCount++;
    try {
      const response = await sendHttpRequest({
        ...config,
        params,
        signal: undefined,
      });
      if (request.route === 'sync') {
        request.results = JSON.parse(response.data).results;
      }
      return response;
    } finally {
      this.activeRequestCount--;
    }
  }
}

function buildNetworkError(config: InternalAxiosRequestConfig) {
  return new AxiosError(
    'Simulated network failure',
    AxiosError.ERR_NETWORK,
    config,
  );
}

function substituteResponse(
  config: InternalAxiosRequestConfig,
  {status, contentType, body}: Exclude<Fault, string>,
) {
  const response = {
    status,
    statusText: '',
    headers: {'content-type': contentType},
    data: body,
    config,
  };
  if (status >= 400) {
    throw new AxiosError(
      `Simulated status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  }
  return response;
}
