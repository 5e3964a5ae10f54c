<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#141517</color>
    <color name="primary">#FF8F4D</color>
    <color name="launch_gradient_start">#8F3305</color>
    <color name="launch_gradient_middle">#8F2528</color>
    <color name="launch_gradient_end">#8E164B</color>
</resources>
