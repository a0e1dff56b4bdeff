import { Subject } from 'rxjs';
import type { Topic } from '../model/topic';

/** Tells every open window which of the API's answers are out of date. */
export class Changes extends Subject<Topic> {}
