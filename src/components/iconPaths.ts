function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const RING = drawCircle(12, 12, 9);
const CALENDAR =
  'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8.5 3v4M15.5 3v4';

/** Stroke paths on a 24 × 24 grid. */
export const ICON_PATHS = {
  alert: `${RING}M12 7.5v5.5M12 16.4v.1`,
  archive: 'M3.5 4.5h17v4.5h-17zM5 9v9a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9M10 13h4',
  back: 'M20 12H4.5M11 5l-7 7 7 7',
  book: 'M12 6.5C10 5 7 4.5 3.5 5v13c3.5-.5 6.5 0 8.5 1.5 2-1.5 5-2 8.5-1.5V5C17 4.5 14 5 12 6.5v13',
  bookmark: 'M8 3.5h8a2 2 0 0 1 2 2v15l-6-4-6 4v-15a2 2 0 0 1 2-2z',
  calendar: `${CALENDAR}M12 12.5v5M9.5 15h5`,
  calendarCheck: `${CALENDAR}M9 15l2 2 4-4`,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  checkCircle: `${RING}M8.2 12.3l2.6 2.6 5-5.3`,
  chevronDown: 'M6 9.5l6 6 6-6',
  chevronLeft: 'M14.5 6l-6 6 6 6',
  chevronRight: 'M9.5 6l6 6-6 6',
  close: 'M6 6l12 12M18 6L6 18',
  closeCircle: `${RING}M9 9l6 6M15 9l-6 6`,
  compass: `${RING}M15.8 8.2l-2 5.6-5.6 2 2-5.6z`,
  contents: 'M9 6h11M9 12h11M9 18h11M4.5 6h.1M4.5 12h.1M4.5 18h.1',
  contrast: `${RING}M12 3v18M12 9l4.5-4.5M12 14.5l8-8M12 20l8.8-8.8`,
  download: 'M12 4v11M7.5 10.5L12 15l4.5-4.5M5 20h14',
  edit: 'M4 20l1-4.5L16 4.5a2.4 2.4 0 0 1 3.5 3.5L8.5 19zM14.5 6l3.5 3.5',
  explain: 'M6 4h12a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H8l-4 3.5V6a2 2 0 0 1 2-2zM8 8.5h8M8 12.5h5',
  external: 'M14 4h6v6M20 4l-9 9M18 14v4a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2h4',
  globe: `${RING}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
  headphones:
    'M4 17v-5a8 8 0 0 1 16 0v5M4 14h3.5v6H6a2 2 0 0 1-2-2zM20 14h-3.5v6H18a2 2 0 0 0 2-2z',
  highlighter: 'M8 11l7-7 5.5 5.5-7 7zM8 11l-1.5 4 3 3 4-1.5M6.5 15L3 18.5V20h4.5l2-2M14 20.5h7',
  history: 'M3.5 12a8.5 8.5 0 1 0 2.6-6.1L3.5 8.5M3.5 4v4.5H8M12 7.5V12l3.5 2',
  image: `M6 4h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM6 20l9-8 5 4.5${drawCircle(9, 9, 1.5)}`,
  info: `${RING}M12 11v5.5M12 7.5v.1`,
  lock: 'M7 10.5h10a2 2 0 0 1 2 2V18a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-5.5a2 2 0 0 1 2-2zM8 10.5V8a4 4 0 0 1 8 0v2.5',
  microphone: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21',
  minus: 'M5 12h14',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4 7 7 0 0 0 20 14.5z',
  more: `${drawCircle(5, 12, 0.8)}${drawCircle(12, 12, 0.8)}${drawCircle(19, 12, 0.8)}`,
  note: 'M6 4h12a2 2 0 0 1 2 2v8l-6 6H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM20 14h-6v6M8 8.5h8M8 12h3',
  offline:
    'M3.5 3.5l17 17M2.5 9a14 14 0 0 1 3.5-2.4M10.5 5.2A14 14 0 0 1 21.5 9M5.5 12.5a9.5 9.5 0 0 1 4.5-2.3M16 10.8l2.5 1.7M8.7 16a5 5 0 0 1 6.6 0M12 19.5v.1',
  pause: 'M8.5 5v14M15.5 5v14',
  phone: 'M9 3h6a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11.5 17.5h1',
  play: 'M7.5 5l11.5 7-11.5 7z',
  plus: 'M5 12h14M12 5v14',
  rain: 'M5.5 14.5A4.2 4.2 0 0 1 6.5 7a5.5 5.5 0 0 1 10.5 1 3.6 3.6 0 0 1 1.8 6.5M8.5 14v4.5M12 16v5M15.5 14v4.5',
  search: `${drawCircle(11, 11, 7)}M16.2 16.2l4.3 4.3`,
  settings: `M10.2 3h3.6l.5 2.6 2.1 1.2 2.5-.9 1.8 3.2-2 1.7v2.4l2 1.7-1.8 3.2-2.5-.9-2.1 1.2-.5 2.6h-3.6l-.5-2.6-2.1-1.2-2.5.9-1.8-3.2 2-1.7v-2.4l-2-1.7 1.8-3.2 2.5.9 2.1-1.2z${drawCircle(12, 12, 2.8)}`,
  share: 'M12 15V3.5M8 7l4-4 4 4M5 12v6.5a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V12',
  shelf: 'M4.5 4v16M9 7.5V20M13.5 6v14M16.8 6.5L20.5 20',
  shield: 'M12 3l7.5 3v5.5c0 4.5-3 7.8-7.5 9.5-4.5-1.7-7.5-5-7.5-9.5V6z',
  skipBack: 'M18.5 5.5L9 12l9.5 6.5zM5.5 5.5v13',
  skipForward: 'M5.5 5.5L15 12l-9.5 6.5zM18.5 5.5v13',
  sliders: `M4 7.5h8.5M17.5 7.5H20M4 16.5h2.5M11.5 16.5H20${drawCircle(15, 7.5, 2.5)}${drawCircle(9, 16.5, 2.5)}`,
  speaker: 'M3.5 9.5H7L11.5 5.5v13L7 14.5H3.5zM15 9a4.2 4.2 0 0 1 0 6M18 6a8.5 8.5 0 0 1 0 12',
  storage: 'M4 6.5c0-4 16-4 16 0s-16 4-16 0v11c0 4 16 4 16 0v-11M4 12c0 4 16 4 16 0',
  timer: `${drawCircle(12, 13.5, 7.5)}M12 13.5l3-3M9.5 2.5h5`,
  trash: 'M4 7h16M9.5 7V4h5v3M6 7l.8 11.5a2 2 0 0 0 2 1.5h6.4a2 2 0 0 0 2-1.5L18 7M10 11v5M14 11v5',
  type: 'M2.5 18.5L7.5 6l5 12.5M4.3 14.5h6.4M14.5 18.5l3.5-8 3.5 8M15.7 16h4.6',
  undo: 'M8.5 5L4 9.5 8.5 14M4 9.5h10.5a5 5 0 0 1 0 10H11',
  words: `${drawCircle(7.2, 12, 2.8)}M10 9v6M14 6v9${drawCircle(16.8, 12, 2.8)}M3 17.5v.5a1.5 1.5 0 0 0 1.5 1.5h15A1.5 1.5 0 0 0 21 18v-.5`,
};

export type IconName = keyof typeof ICON_PATHS;
