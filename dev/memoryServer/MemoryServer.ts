import {
  ApiError,
  DEVICE_ID_HEADER,
  ERROR_STATUS,
  STAFF_ID_HEADER,
  deviceChangeSchema,
  deviceSchema,
  eventBatchSchema,
  loginRequestSchema,
  newDeviceSchema,
  roleAllows,
  submittedEventSchema,
  type CardReply,
  type Device,
  type DeviceCredentials,
  type DeviceStatus,
  type ErrorCode,
  type LoginReply,
  type LoginRequest,
  type Role,
  type SyncReply,
} from '@countermark/contract';
import {ZodError} from 'zod';
import type {Clock} from '../../src/services/clock';
import {MemoryBusiness} from './MemoryBusiness';
import {MemoryLedger} from './MemoryLedger';

const CARD_ROUTE = 'GET /cards/';

export interface MemoryRequest {
  /** Method and path, as in `POST /events`. */
  route: string;
  headers: Record<string, string | undefined>;
  body: unknown;
}

export interface MemoryReply {
  status: number;
  text: string;
}

interface PairedDevice extends Device {
  secret: string;
  status: DeviceStatus;
}

export function refusal(code: ErrorCode): MemoryReply {
  const text = JSON.stringify({code, message: `Refused: ${code}.`});
  return {status: ERROR_STATUS[code], text};
}

function demand(condition: unknown, otherwise: ErrorCode): asserts condition {
  if (!condition) {
    throw new ApiError(otherwise, otherwise);
  }
}

/** The routes that a phone needs to pair and stamp, for one business, with no database. */
export class MemoryServer {
  readonly business: MemoryBusiness;
  readonly ledger: MemoryLedger;
  readonly devices: PairedDevice[] = [];

  private readonly ownerToken: string;

  constructor(clock: Clock, private readonly newId: () => string) {
    this.business = new MemoryBusiness(newId);
    this.ledger = new MemoryLedger(this.business, clock);
    this.ownerToken = newId();
  }

  handle(request: MemoryRequest): MemoryReply {
    try {
      return {status: 200, text: JSON.stringify(this.answer(request))};
    } catch (error) {
      if (error instanceof ApiError) {
        return refusal(error.code);
      }
      return refusal(
        error instanceof ZodError ? 'invalid_request' : 'internal',
      );
    }
  }

  /** `revoked` phones then get 403 `device_revoked`, and `unpaired` ones 401 `device_unknown`. */
  markEveryDevice(status: DeviceStatus): void {
    for (const device of this.devices) {
      device.status = status;
    }
  }

  private answer(request: MemoryRequest): object {
    switch (request.route) {
      case 'POST /auth/login':
        return this.logIn(loginRequestSchema.parse(request.body));
      case 'POST /devices':
        return this.register(request);
      default:
        return this.answerDevice(this.identify(request), request);
    }
  }

  private answerDevice(device: PairedDevice, request: MemoryRequest): object {
    const {route, body} = request;
    switch (route) {
      case 'GET /device/status':
        return {status: device.status};
      case 'GET /sync':
        return this.directoryFor(device);
      case 'POST /events':
        return this.ledger.submit(submittedEventSchema.parse(body), device.id);
      case 'POST /events/batch': {
        const {events} = eventBatchSchema.parse(body);
        return {
          results: events.map(event => this.ledger.submit(event, device.id)),
        };
      }
      case 'PATCH /device':
        this.demandRole(request, 'owner');
        Object.assign(device, deviceChangeSchema.parse(body));
        return deviceSchema.parse(device);
      case 'DELETE /device':
        this.demandRole(request, 'owner');
        device.status = 'unpaired';
        return {status: device.status};
      default:
        demand(route.startsWith(CARD_ROUTE), 'not_found');
        this.demandRole(request, 'staff');
        return this.lookUp(decodeURIComponent(route.slice(CARD_ROUTE.length)));
    }
  }

  private logIn({email, password}: LoginRequest): LoginReply {
    const {id, login, owner} = this.business;
    const isOwner = email === login.email && password === login.password;
    demand(isOwner, 'invalid_credentials');
    return {token: this.ownerToken, staffId: owner.id, businessId: id};
  }

  private register({headers, body}: MemoryRequest): DeviceCredentials {
    const isOwner = headers.authorization === `Bearer ${this.ownerToken}`;
    demand(isOwner, 'invalid_credentials');
    const device: PairedDevice = {
      ...newDeviceSchema.parse(body),
      id: this.newId(),
      secret: this.newId(),
      branchId: null,
      status: 'active',
    };
    this.devices.push(device);
    return {deviceId: device.id, deviceSecret: device.secret};
  }

  private identify({headers}: MemoryRequest): PairedDevice {
    const device = this.devices.find(
      ({id, secret}) =>
        headers[DEVICE_ID_HEADER] === id &&
        headers.authorization === `Bearer ${secret}`,
    );
    demand(device && device.status !== 'unpaired', 'device_unknown');
    demand(device.status === 'active', 'device_revoked');
    return device;
  }

  private demandRole({headers}: MemoryRequest, needed: Role): void {
    const person = this.business.person(headers[STAFF_ID_HEADER]);
    demand(person && !person.deactivatedAt, 'forbidden');
    demand(roleAllows(person.role, needed), 'forbidden');
  }

  private directoryFor(device: Device): SyncReply {
    const {id, staff, branches, programs} = this.business;
    return {
      business: {id, name: 'Corner Café', timezone: 'Europe/London'},
      device: deviceSchema.parse(device),
      staff: staff.filter(person => !person.deactivatedAt),
      branches,
      programs: programs.map(program => ({
        ...program,
        active: !program.deactivatedAt,
      })),
      canMessage: false,
    };
  }

  private lookUp(serial: string): CardReply {
    const card = this.business.card(serial);
    demand(card, 'unknown_card');
    return {card, events: this.ledger.historyOf(card)};
  }
}
