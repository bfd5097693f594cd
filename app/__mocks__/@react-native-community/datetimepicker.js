// Its Android side asks for its native module on import.
module.exports = "DateTimePicker";
