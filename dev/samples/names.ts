/** "Example name", or the local John Doe, in each script that Paraph can seal. */
export const NAMES_BY_SCRIPT = {
  Latin: 'Zoë Łukasz O’Example',
  Greek: 'Όνομα Παραδείγματος',
  Cyrillic: 'Пример Имени',
  Vietnamese: 'Nguyễn Thị Ví Dụ',
  Arabic: 'فلان الفلاني',
  Hebrew: 'ישראל ישראלי',
  Devanagari: 'उदाहरण व्यक्ति शर्मा',
  Thai: 'ชื่อ ตัวอย่าง น้ำ',
  Chinese: '张三 示例',
  Japanese: '山田 たろう',
  Korean: '홍길동 예시',
};
