/** No production build trusts this key. Its private half signed the two tokens below and was thrown away. */
export const LOCAL_PUBLIC_KEY =
  'MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAErGJ8xOO0wQiqkP55c2gn/1T3Cy6e8WxRYGOhPI4oi8vW7Bu2iNSFIjQ61lkKbhJcU8KoqGZ18x7RGHqtr5PXQg==';

export const FIXED_TOKENS = {
  core: 'eyJhbGciOiJFUzI1NiJ9.eyJ0aWVyIjoiY29yZSIsInB1cmNoYXNlSWQiOiJsb2NhbCIsImV4cCI6bnVsbH0.aF-gWfLw_pR05uQ1QkFKU4ABYg8-YdZRyoy_gBPrtB5bpjsnluKqruasMhdXRDXIMNshXQO2tTyTnZ4XfRsy2A',
  developer:
    'eyJhbGciOiJFUzI1NiJ9.eyJ0aWVyIjoiZGV2ZWxvcGVyIiwicHVyY2hhc2VJZCI6ImxvY2FsIiwiZXhwIjpudWxsfQ.nhy1usZmghRSJDuSciHZq-jgT19Mchg1JnH9s6kEc5xuMz12V9baYMzcXq383cGZxRqzrZ-eV7F_lgK-hdfQeg',
};
