// Loaded first, because some Nest add-ons `require` these ES modules.
import '@nestjs/common';
import '@nestjs/core';
