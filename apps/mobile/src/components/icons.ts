import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowDownAZ } from '@fortawesome/free-solid-svg-icons/faArrowDownAZ';
import { faArrowDownWideShort } from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';
import { faArrowRotateRight } from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBagShopping } from '@fortawesome/free-solid-svg-icons/faBagShopping';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faMicrophoneSlash } from '@fortawesome/free-solid-svg-icons/faMicrophoneSlash';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import { faThumbsDown } from '@fortawesome/free-solid-svg-icons/faThumbsDown';
import { faThumbsUp } from '@fortawesome/free-solid-svg-icons/faThumbsUp';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

// Icons are imported one by one, because Metro would bundle the package's whole index.
export const icons = {
  add: faPlus,
  ai: faWandMagicSparkles,
  arrowDown: faArrowDown,
  arrowUp: faArrowUp,
  back: faChevronLeft,
  both: faStore,
  calendar: faCalendarDay,
  check: faCheck,
  chevronDown: faChevronDown,
  chevronRight: faChevronRight,
  chevronUp: faChevronUp,
  clear: faCircleXmark,
  clock: faClock,
  close: faXmark,
  closed: faStoreSlash,
  cloud: faCloud,
  delete: faTrashCan,
  dineIn: faUtensils,
  disliked: faThumbsDown,
  document: faFileLines,
  edit: faPen,
  export: faArrowUpFromBracket,
  info: faCircleInfo,
  keyboard: faKeyboard,
  liked: faThumbsUp,
  lock: faLock,
  microphone: faMicrophone,
  microphoneOff: faMicrophoneSlash,
  more: faEllipsis,
  neutral: faMinus,
  offline: faPlane,
  pause: faPause,
  person: faUser,
  play: faPlay,
  retry: faArrowRotateRight,
  search: faMagnifyingGlass,
  settings: faGear,
  sort: faArrowDownWideShort,
  sortByName: faArrowDownAZ,
  star: faStar,
  takeaway: faBagShopping,
  warning: faTriangleExclamation,
};

export type IconName = keyof typeof icons;
