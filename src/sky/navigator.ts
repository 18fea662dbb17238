import { apparentEnuOf } from '@/astro/apparent';
import type { SkyFrame } from '@/astro/frames';
import type { Locus } from '@/astro/locus';
import type { Vec3 } from '@/astro/vector';
import { altAzFromEnu, clamp, DEG_PER_RAD, shortestTurnDeg, wrapDeg } from '@/astro/vector';

import type { Camera, Viewport } from './camera';
import {
  chartCamera,
  levelViewFromEnu,
  MAX_FOV_DEG,
  MIN_FOV_DEG,
  unproject,
  viewRayAt,
} from './camera';
import { mix, ramp } from './ramp';
import type { ScreenPoint, ViewRequest } from './scene';

const FLIGHT_MS = 900;
const GLIDE_DECAY_MS = 280; // Tuned.
const GLIDE_REST_PT_PER_S = 12;

interface Heading {
  altDeg: number;
  azDeg: number;
  fovDeg: number;
}

/** Steers the view by finger and by flight, always with the zenith up. */
export class Navigator implements Heading {
  altDeg = 30;
  azDeg = 180;
  fovDeg = 85;
  /** Counts drags and zooms, a glide's included. */
  handMoves = 0;
  private followed: Locus | null = null;
  private flight: { from: Heading; to: Heading; elapsedMs: number } | null = null;
  private glidePtPerS: ScreenPoint | null = null;

  get moving(): boolean {
    return this.flight !== null || this.glidePtPerS !== null;
  }

  camera(viewport: Viewport): Camera {
    return chartCamera(levelViewFromEnu(this.altDeg, this.azDeg), viewport, this.fovDeg);
  }

  go(request: ViewRequest): void {
    const from = { altDeg: this.altDeg, azDeg: this.azDeg, fovDeg: this.fovDeg };
    const base = this.flight?.to ?? from;
    const to = {
      altDeg: request.altDeg ?? base.altDeg,
      azDeg: request.azDeg ?? base.azDeg,
      fovDeg: clamp(request.fovDeg ?? base.fovDeg, MIN_FOV_DEG, MAX_FOV_DEG),
    };
    if (request.locus || request.altDeg !== undefined || request.azDeg !== undefined) {
      this.followed = request.locus ?? null;
    }
    this.glidePtPerS = null;
    this.flight = { from, to, elapsedMs: request.instant ? FLIGHT_MS : 0 };
  }

  /** Takes over a direction from the sensors, so that the view stays there when they stop. */
  face(enu: Vec3): void {
    this.followed = null;
    this.glidePtPerS = null;
    Object.assign(this, altAzFromEnu(enu));
  }

  /** Ends a glide, as a finger on the glass would. */
  hold(): void {
    this.glidePtPerS = null;
  }

  /** Moves the sky under `from` to `to`. */
  drag(viewport: Viewport, from: ScreenPoint, to: ScreenPoint): void {
    this.followed = null;
    this.flight = null;
    const camera = this.camera(viewport);
    const travelPt = Math.hypot(to.x - from.x, to.y - from.y);
    this.carry(camera, from, camera, to, travelPt / camera.focalPt);
  }

  /** Zooms about a point, or about the centre while an object is followed. */
  zoom(viewport: Viewport, factor: number, focus: ScreenPoint): void {
    const before = this.camera(viewport);
    this.flight = null;
    this.fovDeg = clamp(this.fovDeg / factor, MIN_FOV_DEG, MAX_FOV_DEG);
    if (this.followed) return;
    const travelRad = Math.abs(before.fovDeg - this.fovDeg) / DEG_PER_RAD;
    this.carry(before, focus, this.camera(viewport), focus, travelRad);
  }

  fling(velocityPtPerS: ScreenPoint): void {
    this.glidePtPerS = velocityPtPerS;
  }

  /** Advances flights and glides, and keeps a followed object centred. */
  step(stepMs: number, frame: SkyFrame, viewport: Viewport): void {
    const goal = this.flight?.to ?? this;
    if (this.followed) Object.assign(goal, altAzFromEnu(apparentEnuOf(this.followed, frame)));
    if (this.flight) {
      const { from, to } = this.flight;
      const t = ramp((this.flight.elapsedMs += stepMs), 0, FLIGHT_MS);
      this.altDeg = mix(from.altDeg, to.altDeg, t);
      this.azDeg = wrapDeg(from.azDeg + shortestTurnDeg(to.azDeg - from.azDeg) * t);
      this.fovDeg = from.fovDeg * (to.fovDeg / from.fovDeg) ** t;
      if (t === 1) this.flight = null;
    }
    if (this.glidePtPerS) {
      const { x, y } = this.glidePtPerS;
      const kept = Math.exp(-stepMs / GLIDE_DECAY_MS);
      const travelS = ((1 - kept) * GLIDE_DECAY_MS) / 1000;
      const { center } = viewport;
      this.drag(viewport, center, { x: center.x + x * travelS, y: center.y + y * travelS });
      const resting = Math.hypot(x, y) * kept < GLIDE_REST_PT_PER_S;
      this.glidePtPerS = resting ? null : { x: x * kept, y: y * kept };
    }
  }

  /** Solves for the level view that shows at `to` what `before` shows at `from`. */
  private carry(
    before: Camera,
    from: ScreenPoint,
    after: Camera,
    to: ScreenPoint,
    travelRad: number,
  ): void {
    this.handMoves++;
    const grabbedEnu = unproject(before, from);
    const ray = viewRayAt(after, to);
    const rayAltRad = Math.atan2(ray[1], ray[2]);
    const riseRad = Math.asin(clamp(grabbedEnu[2] / Math.hypot(ray[1], ray[2]), -1, 1));
    // Past the zenith the same height is reached on the far side.
    const startRay = viewRayAt(before, from);
    const farSide = Math.cos(this.altDeg / DEG_PER_RAD + Math.atan2(startRay[1], startRay[2])) < 0;
    const altRad = (farSide ? Math.sign(riseRad) * Math.PI - riseRad : riseRad) - rayAltRad;
    // A level view cannot keep up with a finger that crosses the zenith: limit the spin.
    const limitDeg = 8 * travelRad * DEG_PER_RAD;
    const liftDeg = clamp(altRad * DEG_PER_RAD - this.altDeg, -limitDeg, limitDeg);
    this.altDeg = clamp(this.altDeg + liftDeg, -90, 90);
    const landedEnu = unproject(this.camera(after), to);
    const turnDeg = shortestTurnDeg(altAzFromEnu(grabbedEnu).azDeg - altAzFromEnu(landedEnu).azDeg);
    const spinLimitDeg =
      (8 * travelRad * after.focalPt * DEG_PER_RAD) / Math.min(after.focalPt, 400);
    this.azDeg = wrapDeg(this.azDeg + clamp(turnDeg, -spinLimitDeg, spinLimitDeg));
  }
}
