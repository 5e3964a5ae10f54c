-- NULL until the app reports the device's setting. The language then decides.
ALTER TABLE accounts ADD COLUMN hour_cycle text CHECK (hour_cycle IN ('h12', 'h23'));
