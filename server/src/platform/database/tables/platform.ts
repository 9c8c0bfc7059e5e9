interface ThrottlesTable {
  key: string;
  uses: number;
  resetsAt: Date;
}

export interface PlatformTables {
  throttles: ThrottlesTable;
}
